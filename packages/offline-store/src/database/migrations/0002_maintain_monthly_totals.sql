INSERT INTO monthly_totals (station_id, date, breakdown, key, amount, quantity, entry_count)
SELECT station_id, date(date, 'start of month'), breakdown, key, sum(amount), sum(quantity), count(*)
FROM summary_entries GROUP BY 1, 2, 3, 4;

-- SQLite has no procedures. A row inserted into this view adds the stored
-- entries of balance_id to monthly_totals (sign 1) or subtracts them (sign -1).
CREATE VIEW monthly_total_changes (balance_id, sign) AS SELECT NULL, NULL WHERE 0;

CREATE TRIGGER change_monthly_totals INSTEAD OF INSERT ON monthly_total_changes BEGIN
  INSERT INTO monthly_totals (station_id, date, breakdown, key, amount, quantity, entry_count)
  SELECT station_id, date(date, 'start of month'), breakdown, key, new.sign * amount, new.sign * quantity, new.sign
  FROM summary_entries WHERE balance_id = new.balance_id
  ON CONFLICT DO UPDATE SET
    amount = amount + excluded.amount,
    quantity = quantity + excluded.quantity,
    entry_count = entry_count + excluded.entry_count;
END;

-- INSERT OR REPLACE runs no delete trigger for the row that it replaces.
CREATE TRIGGER balances_before_insert BEFORE INSERT ON balances BEGIN
  INSERT INTO monthly_total_changes VALUES (new.id, -1);
END;

CREATE TRIGGER balances_after_insert AFTER INSERT ON balances BEGIN
  INSERT INTO monthly_total_changes VALUES (new.id, 1);
END;

CREATE TRIGGER balances_before_update BEFORE UPDATE ON balances BEGIN
  INSERT INTO monthly_total_changes VALUES (old.id, -1);
END;

CREATE TRIGGER balances_after_update AFTER UPDATE ON balances BEGIN
  INSERT INTO monthly_total_changes VALUES (new.id, 1);
END;

CREATE TRIGGER balances_before_delete BEFORE DELETE ON balances BEGIN
  INSERT INTO monthly_total_changes VALUES (old.id, -1);
END;
