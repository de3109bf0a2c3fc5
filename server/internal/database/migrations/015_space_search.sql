-- Built like user_search, but on trigrams: staff type any part of a name, such as "2.14".
CREATE TABLE space_search_documents (
    id       INTEGER PRIMARY KEY,
    space_id TEXT NOT NULL UNIQUE
);

CREATE VIRTUAL TABLE space_search USING fts5 (name, content = '', columnsize = 0, tokenize = trigram);

INSERT INTO space_search_documents (space_id) SELECT id FROM spaces;
INSERT INTO space_search (rowid, name)
SELECT space_search_documents.id, search_name FROM space_search_documents JOIN spaces ON spaces.id = space_id;

CREATE TRIGGER index_space_after_insert AFTER INSERT ON spaces BEGIN
    INSERT INTO space_search_documents (space_id) VALUES (new.id);
    INSERT INTO space_search (rowid, name) SELECT id, new.search_name FROM space_search_documents WHERE space_id = new.id;
END;

CREATE TRIGGER reindex_space_after_rename AFTER UPDATE OF search_name ON spaces
WHEN new.search_name <> old.search_name BEGIN
    INSERT INTO space_search (space_search, rowid, name)
    SELECT 'delete', id, old.search_name FROM space_search_documents WHERE space_id = new.id;
    INSERT INTO space_search (rowid, name) SELECT id, new.search_name FROM space_search_documents WHERE space_id = new.id;
END;
