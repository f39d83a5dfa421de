BEGIN;
DROP TABLE seeded_defaults, program, region_rules, ports, ships;
COMMIT;
