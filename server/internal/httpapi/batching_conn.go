package httpapi

import (
	"bufio"
	"errors"
	"net"
	"net/http"
	"sync"
)

// batchingConn can send several WebSocket frames with one system call. The library makes one
// for each frame, which is most of the cost of telling thousands of clients about many floors.
type batchingConn struct {
	net.Conn
	mutex      sync.Mutex
	isBatching bool
	batch      []byte
}

func (conn *batchingConn) Write(data []byte) (int, error) {
	conn.mutex.Lock()
	defer conn.mutex.Unlock()
	if !conn.isBatching {
		return conn.Conn.Write(data)
	}
	conn.batch = append(conn.batch, data...)
	return len(data), nil
}

// batchWrites sends what write has written once it returns.
func (conn *batchingConn) batchWrites(write func() error) error {
	conn.mutex.Lock()
	conn.isBatching = true
	conn.mutex.Unlock()

	writeErr := write()

	conn.mutex.Lock()
	defer conn.mutex.Unlock()
	_, err := conn.Conn.Write(conn.batch)
	conn.isBatching, conn.batch = false, nil
	return errors.Join(writeErr, err)
}

// batchingHijacker hands a batchingConn to the WebSocket library.
type batchingHijacker struct{ http.ResponseWriter }

func (writer batchingHijacker) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	conn, buffers, err := http.NewResponseController(writer.ResponseWriter).Hijack()
	return &batchingConn{Conn: conn}, buffers, err
}
