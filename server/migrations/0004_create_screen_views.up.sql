BEGIN;

-- Analytics are counts only: no client address or session value is stored.
CREATE TABLE screen_views (
    -- In UTC.
    day date,
    screen text,
    view_count bigint NOT NULL,
    PRIMARY KEY (day, screen)
);

COMMIT;
