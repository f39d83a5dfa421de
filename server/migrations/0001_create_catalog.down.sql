BEGIN;
DROP TABLE rewards, offers, chart_tiers, charts, catalog_state;
DROP FUNCTION update_catalog_revision;
COMMIT;
