BEGIN;

DROP TABLE sign_in_attempts, operator_sessions, operators;

COMMIT;
