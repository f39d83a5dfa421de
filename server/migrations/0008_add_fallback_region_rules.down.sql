BEGIN;
ALTER TABLE region_rules DROP COLUMN is_fallback;
COMMIT;
