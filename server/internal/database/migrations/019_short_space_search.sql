-- Two trailing spaces make every character of a name the start of a trigram, so text of one or two
-- characters is found by a range of terms.
CREATE VIRTUAL TABLE space_search_terms USING fts5vocab (space_search, instance);

INSERT INTO space_search (space_search) VALUES ('delete-all');
INSERT INTO space_search (rowid, name)
SELECT space_search_documents.id, search_name || '  ' FROM space_search_documents JOIN spaces ON spaces.id = space_id;

DROP TRIGGER index_space_after_insert;
CREATE TRIGGER index_space_after_insert AFTER INSERT ON spaces BEGIN
    INSERT INTO space_search_documents (space_id) VALUES (new.id);
    INSERT INTO space_search (rowid, name) SELECT id, new.search_name || '  ' FROM space_search_documents WHERE space_id = new.id;
END;

DROP TRIGGER reindex_space_after_rename;
CREATE TRIGGER reindex_space_after_rename AFTER UPDATE OF search_name ON spaces
WHEN new.search_name <> old.search_name BEGIN
    INSERT INTO space_search (space_search, rowid, name)
    SELECT 'delete', id, old.search_name || '  ' FROM space_search_documents WHERE space_id = new.id;
    INSERT INTO space_search (rowid, name) SELECT id, new.search_name || '  ' FROM space_search_documents WHERE space_id = new.id;
END;
