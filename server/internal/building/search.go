package building

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"gorm.io/gorm"

	"alcove/server/internal/model"
	"alcove/server/internal/search"
)

const (
	maxSearchResultCount = 50
	trigramLength        = 3
)

// SearchSpaces returns the spaces of licensed types whose name contains text. Names that
// start with text come first.
func (service *Service) SearchSpaces(ctx context.Context, actor model.Actor, text string) ([]model.SpaceSummary, error) {
	text = search.NormalizeText(text)
	if text == "" {
		return nil, nil
	}
	db := service.db.Read(ctx).Select("space_summaries.*").
		Where("organisation_id = ? AND type IN ?", actor.OrganisationID, actor.Licences.ListSpaceTypes()).Session(&gorm.Session{})

	// Two queries can each stop at the limit, where one with an ORDER BY would read every match.
	var prefixMatches, otherMatches []model.SpaceSummary
	err := db.Where("search_name BETWEEN ? AND ?", text, text+"\x7f").
		Order("search_name").Limit(maxSearchResultCount).Find(&prefixMatches).Error
	if err != nil || len(prefixMatches) == maxSearchResultCount {
		return prefixMatches, err
	}
	err = selectSubstringCandidates(db, text).Where("instr(search_name, ?) > 1", text).
		Limit(maxSearchResultCount - len(prefixMatches)).Find(&otherMatches).Error
	slices.SortFunc(otherMatches, func(first, second model.SpaceSummary) int { return cmp.Compare(first.Name, second.Name) })
	return append(prefixMatches, otherMatches...), err
}

// selectSubstringCandidates uses CROSS JOIN to keep the index of names as the outer loop.
func selectSubstringCandidates(db *gorm.DB, text string) *gorm.DB {
	const joinSpaces = `CROSS JOIN space_search_documents ON space_search_documents.id = document_id
		CROSS JOIN space_summaries ON space_summaries.id = space_search_documents.space_id`
	if len(text) < trigramLength {
		return db.Table("(SELECT DISTINCT doc AS document_id FROM space_search_terms WHERE term BETWEEN ? AND ?)", text, text+"\x7f").
			Joins(joinSpaces)
	}
	phrase := `"` + strings.NewReplacer(`"`, `""`, "\x00", " ").Replace(text) + `"`
	return db.Table("(SELECT rowid AS document_id FROM space_search WHERE space_search MATCH ?)", phrase).Joins(joinSpaces)
}

// OptimizeSearchIndex merges the segments that an import leaves in the name index.
func OptimizeSearchIndex(tx *gorm.DB) error {
	return tx.Exec("INSERT INTO space_search (space_search) VALUES ('optimize')").Error
}
