package httpapi

import (
	"context"
	"fmt"
	"strings"

	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
)

// ListBuildings handles GET /buildings.
func (server *Server) ListBuildings(ctx context.Context, _ api.ListBuildingsRequestObject) (api.ListBuildingsResponseObject, error) {
	buildings, err := server.Buildings.ListBuildings(ctx, getActor(ctx))
	return api.ListBuildings200JSONResponse{Items: convertItems(buildings, toBuilding)}, err
}

// GetFloorPlan handles GET /floors/{floorId}/plan.
func (server *Server) GetFloorPlan(ctx context.Context, request api.GetFloorPlanRequestObject) (api.GetFloorPlanResponseObject, error) {
	plan, err := server.Buildings.GetFloorPlan(ctx, getActor(ctx), request.FloorID)
	return api.GetFloorPlan200ImageSvgXMLResponse{Body: strings.NewReader(plan.SVG), ContentLength: int64(len(plan.SVG))}, err
}

func toBuilding(building model.Building) api.Building {
	return api.Building{
		ID:              building.ID,
		Name:            building.Name,
		Timezone:        building.Timezone,
		Address:         omitZero(building.Address),
		FacilitiesEmail: omitZero(building.FacilitiesEmail),
		Floors:          convertItems(building.Floors, toFloor),
	}
}

func toFloor(floor model.Floor) api.Floor {
	return api.Floor{
		ID:                   floor.ID,
		BuildingID:           floor.BuildingID,
		Name:                 floor.Name,
		Level:                floor.Level,
		PlanSvgURL:           fmt.Sprintf("/floors/%s/plan?checksum=%s", floor.ID, floor.PlanChecksum),
		PlanViewBox:          api.ViewBox{MinX: floor.PlanMinX, MinY: floor.PlanMinY, Width: floor.PlanWidth, Height: floor.PlanHeight},
		PlanUsesCurrentColor: floor.PlanUsesCurrentColor,
		Departments:          convertItems(floor.Departments, toDepartment),
	}
}

func toDepartment(department model.Department) api.Department {
	return api.Department{
		ID:      department.ID,
		FloorID: department.FloorID,
		Name:    department.Name,
		Area:    convertItems(department.Area, toPoint),
	}
}

func toPoint(point model.Point) api.Point { return api.Point(point) }
