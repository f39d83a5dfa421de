BEGIN;

-- A fallback rule applies only if no other rule and no port gives a region.
ALTER TABLE region_rules ADD COLUMN is_fallback boolean NOT NULL DEFAULT false;

COMMIT;
