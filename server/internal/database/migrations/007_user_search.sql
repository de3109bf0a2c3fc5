-- FTS5 identifies a document by an integer. The id is an explicit column, because VACUUM may
-- renumber implicit rowids.
CREATE TABLE user_search_documents (
    id      INTEGER PRIMARY KEY,
    user_id TEXT NOT NULL UNIQUE
);

-- organisation holds the organisation's id as one token. The prefix indexes let a short prefix
-- stop at the query's LIMIT.
CREATE VIRTUAL TABLE user_search USING fts5 (
    organisation, name,
    content = '', columnsize = 0, detail = column, tokenize = ascii, prefix = '1 2 3 4'
);

CREATE VIEW user_search_sources AS
SELECT user_search_documents.id AS document_id, users.id AS user_id,
       replace(users.organisation_id, '-', '') AS organisation, users.search_name AS name
FROM users
JOIN user_search_documents ON user_search_documents.user_id = users.id;

INSERT INTO user_search_documents (user_id) SELECT id FROM users;
INSERT INTO user_search (rowid, organisation, name) SELECT document_id, organisation, name FROM user_search_sources;

CREATE TRIGGER index_user_after_insert AFTER INSERT ON users BEGIN
    INSERT INTO user_search_documents (user_id) VALUES (new.id);
    INSERT INTO user_search (rowid, organisation, name)
    SELECT document_id, organisation, name FROM user_search_sources WHERE user_id = new.id;
END;

CREATE TRIGGER reindex_user_after_rename AFTER UPDATE OF search_name ON users
WHEN new.search_name <> old.search_name BEGIN
    INSERT INTO user_search (user_search, rowid, organisation, name)
    SELECT 'delete', document_id, organisation, old.search_name FROM user_search_sources WHERE user_id = new.id;
    INSERT INTO user_search (rowid, organisation, name)
    SELECT document_id, organisation, name FROM user_search_sources WHERE user_id = new.id;
END;

CREATE TRIGGER unindex_user_before_delete BEFORE DELETE ON users BEGIN
    INSERT INTO user_search (user_search, rowid, organisation, name)
    SELECT 'delete', document_id, organisation, name FROM user_search_sources WHERE user_id = old.id;
    -- A deleted name stays in the index until its segment is merged.
    INSERT INTO user_search (user_search) VALUES ('optimize');
    DELETE FROM user_search_documents WHERE user_id = old.id;
END;
