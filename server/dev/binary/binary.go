// Package binary builds and runs the production binary, for end-to-end tests and the load benchmark.
package binary

import (
	"bufio"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
)

// Binary is a built cmd/alcove with the environment that it runs in.
type Binary struct {
	path        string
	environment []string
}

// Build compiles cmd/alcove into outputDirectory. The working directory must be inside the module.
func Build(ctx context.Context, outputDirectory string) (Binary, error) {
	path := filepath.Join(outputDirectory, "alcove")
	if output, err := exec.CommandContext(ctx, "go", "build", "-o", path, "alcove/server/cmd/alcove").CombinedOutput(); err != nil {
		return Binary{}, fmt.Errorf("build alcove: %w: %s", err, output)
	}
	return Binary{path: path}, nil
}

// WithEnvironment returns the binary with variables, each NAME=value, as its whole environment.
func (binary Binary) WithEnvironment(variables ...string) Binary {
	binary.environment = append([]string{"ALCOVE_LISTEN_ADDR=127.0.0.1:0"}, variables...)
	return binary
}

// Run runs a command to its end and returns its standard output.
func (binary Binary) Run(ctx context.Context, arguments ...string) (string, error) {
	output, err := binary.newCommand(ctx, arguments...).Output()
	if exitError, isExitError := errors.AsType[*exec.ExitError](err); isExitError {
		return "", fmt.Errorf("alcove %v: %w: %s", arguments, err, exitError.Stderr)
	}
	return string(output), err
}

// Server is a running `alcove serve`.
type Server struct {
	URL     string
	command *exec.Cmd
}

// Serve starts the server on a free loopback port and returns once it listens.
func (binary Binary) Serve(ctx context.Context) (*Server, error) {
	command := binary.newCommand(ctx, "serve")
	log, err := command.StderrPipe()
	if err != nil {
		return nil, err
	}
	if err := command.Start(); err != nil {
		return nil, err
	}

	reader := bufio.NewReaderSize(log, 1<<16)
	var entry struct{ Address string }
	for entry.Address == "" {
		line, _ := reader.ReadBytes('\n')
		if err := json.Unmarshal(line, &entry); err != nil {
			return nil, errors.Join(fmt.Errorf("alcove serve did not start: %s", line), command.Process.Kill(), command.Wait())
		}
	}
	go func() { _, _ = io.Copy(io.Discard, reader) }()
	return &Server{URL: "http://" + entry.Address, command: command}, nil
}

// GetProcessID returns the id of the server's process.
func (server *Server) GetProcessID() int { return server.command.Process.Pid }

// Stop shuts the server down gracefully and returns an error unless it exits with status 0.
func (server *Server) Stop() error {
	return errors.Join(server.command.Process.Signal(os.Interrupt), server.command.Wait())
}

// Kill ends the server with SIGKILL.
func (server *Server) Kill() error {
	err := server.command.Process.Kill()
	_ = server.command.Wait() // Wait reports the signal as an error.
	return err
}

func (binary Binary) newCommand(ctx context.Context, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(ctx, binary.path, arguments...)
	command.Env = binary.environment
	return command
}
