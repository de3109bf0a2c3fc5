FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags="-s -w" -o /alcove ./cmd/alcove && mkdir /data

# The base image adds CA certificates, /tmp and the user "nonroot" (65532).
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /alcove /usr/local/bin/alcove
COPY --from=build --chown=65532:65532 /data /data
ENV ALCOVE_DATA_DIR=/data ALCOVE_LISTEN_ADDR=:8080
VOLUME /data
EXPOSE 8080
ENTRYPOINT ["alcove"]
CMD ["serve"]
