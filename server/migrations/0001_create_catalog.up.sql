BEGIN;

-- Replicas poll this single row to detect a change. The revision is random
-- rather than a counter, so that a restored backup cannot reuse a value.
CREATE TABLE catalog_state (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    revision uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO catalog_state DEFAULT VALUES;

-- Triggers defer this function to the commit, so that concurrent imports hold
-- the row lock only briefly.
CREATE FUNCTION update_catalog_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE catalog_state SET revision = gen_random_uuid();
    RETURN NULL;
END;
$$;

CREATE TABLE charts (
    code text COLLATE "C" PRIMARY KEY,
    month text NOT NULL,
    series text NOT NULL,
    -- NULL if the chart came from a spreadsheet.
    pdf_name text,
    imported_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE chart_tiers (
    offer_code text COLLATE "C" PRIMARY KEY,
    chart_code text COLLATE "C" NOT NULL REFERENCES charts ON DELETE CASCADE,
    code text NOT NULL,
    min_points bigint NOT NULL CHECK (min_points >= 0)
);
CREATE INDEX ON chart_tiers (chart_code);

-- An offer does not reference a chart: either can be imported first, and a
-- promotional offer has no chart.
CREATE TABLE offers (
    code text COLLATE "C" PRIMARY KEY,
    -- NULL if the offer came from a spreadsheet.
    pdf_name text,
    is_partial boolean NOT NULL GENERATED ALWAYS AS (pdf_name IS NULL) STORED,
    -- Changes with the offer's rewards, so that replicas reload only changed offers.
    revision uuid NOT NULL DEFAULT gen_random_uuid(),
    imported_at timestamptz NOT NULL DEFAULT now()
);

-- One row of an offer list. Files disagree on some sailings, so each offer
-- keeps its own version, unresolved against the reference data.
CREATE TABLE rewards (
    offer_code text COLLATE "C" NOT NULL REFERENCES offers ON DELETE CASCADE,
    sailing_id text COLLATE "C" NOT NULL,
    ship text NOT NULL,
    departure_port text NOT NULL,
    sail_date date NOT NULL,
    nights integer NOT NULL,
    itinerary text NOT NULL,
    -- 0 if the file does not state it.
    max_guests integer NOT NULL,
    cabin_type text NOT NULL,
    is_guarantee_cabin boolean NOT NULL,
    covered_guest_count integer NOT NULL,
    free_play_usd bigint NOT NULL,
    onboard_credit_usd bigint NOT NULL,
    offer_type_text text NOT NULL,
    PRIMARY KEY (offer_code, sailing_id)
);

CREATE CONSTRAINT TRIGGER update_catalog_revision AFTER INSERT OR UPDATE OR DELETE ON charts
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_catalog_revision();
CREATE CONSTRAINT TRIGGER update_catalog_revision AFTER INSERT OR UPDATE OR DELETE ON chart_tiers
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_catalog_revision();
CREATE CONSTRAINT TRIGGER update_catalog_revision AFTER INSERT OR UPDATE OR DELETE ON offers
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_catalog_revision();

COMMIT;
