BEGIN;

-- Operators correct these tables. Sailings are resolved against them when the
-- catalog is loaded, so a correction applies to sailings already imported.

CREATE TABLE ships (
    -- The slug of name.
    id text PRIMARY KEY,
    name text NOT NULL,
    class text NOT NULL,
    max_guests integer NOT NULL DEFAULT 4 CHECK (max_guests > 0)
);

CREATE TABLE ports (
    name text PRIMARY KEY,
    aliases text[] NOT NULL DEFAULT '{}',
    region text NOT NULL
);

-- The matching rule with the lowest position applies. Seeded positions start
-- at 1, so a rule with the default position precedes them.
CREATE TABLE region_rules (
    keyword text PRIMARY KEY,
    region text NOT NULL,
    position integer NOT NULL DEFAULT 0
);

CREATE TABLE program (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    -- The Program schema of openapi.yaml.
    facts jsonb NOT NULL
);

-- Each default is seeded once, so that a row that an operator deleted stays deleted.
CREATE TABLE seeded_defaults (
    table_name text,
    key text,
    PRIMARY KEY (table_name, key)
);

CREATE CONSTRAINT TRIGGER update_catalog_revision AFTER INSERT OR UPDATE OR DELETE ON ships
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_catalog_revision();
CREATE CONSTRAINT TRIGGER update_catalog_revision AFTER INSERT OR UPDATE OR DELETE ON ports
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_catalog_revision();
CREATE CONSTRAINT TRIGGER update_catalog_revision AFTER INSERT OR UPDATE OR DELETE ON region_rules
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_catalog_revision();
CREATE CONSTRAINT TRIGGER update_catalog_revision AFTER INSERT OR UPDATE OR DELETE ON program
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_catalog_revision();

COMMIT;
