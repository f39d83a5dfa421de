BEGIN;

DROP TABLE operator_mails, uploads;

COMMIT;
