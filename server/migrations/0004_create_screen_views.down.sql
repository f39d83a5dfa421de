BEGIN;
DROP TABLE screen_views;
COMMIT;
