-- An average depends on its product's stock lines, deliveries and costs up to
-- its date. A line's or a cost's id fixes its product and its date or delivery.

CREATE TRIGGER stock_lines_after_insert AFTER INSERT ON stock_lines BEGIN
  DELETE FROM average_costs WHERE product_id = new.product_id AND date >= new.date;
END;

CREATE TRIGGER stock_lines_after_update AFTER UPDATE ON stock_lines BEGIN
  DELETE FROM average_costs WHERE product_id = old.product_id AND date >= old.date;
END;

CREATE TRIGGER stock_lines_after_delete AFTER DELETE ON stock_lines BEGIN
  DELETE FROM average_costs WHERE product_id = old.product_id AND date >= old.date;
END;

-- INSERT OR REPLACE runs no delete trigger for the row that it replaces.
CREATE TRIGGER stock_receipts_before_insert BEFORE INSERT ON stock_receipts BEGIN
  DELETE FROM average_costs WHERE product_id = new.product_id AND date >= new.date;
  DELETE FROM average_costs
  WHERE product_id = (SELECT product_id FROM stock_receipts WHERE id = new.id)
    AND date >= (SELECT date FROM stock_receipts WHERE id = new.id);
END;

CREATE TRIGGER stock_receipts_after_update AFTER UPDATE ON stock_receipts BEGIN
  DELETE FROM average_costs WHERE product_id = old.product_id AND date >= old.date;
  DELETE FROM average_costs WHERE product_id = new.product_id AND date >= new.date;
END;

CREATE TRIGGER stock_receipts_after_delete AFTER DELETE ON stock_receipts BEGIN
  DELETE FROM average_costs WHERE product_id = old.product_id AND date >= old.date;
END;

CREATE TRIGGER stock_costs_after_insert AFTER INSERT ON stock_costs BEGIN
  DELETE FROM average_costs WHERE product_id = new.product_id
    AND date >= coalesce(new.valuation_date, (SELECT date FROM stock_receipts WHERE id = new.stock_receipt_id));
END;

CREATE TRIGGER stock_costs_after_update AFTER UPDATE ON stock_costs BEGIN
  DELETE FROM average_costs WHERE product_id = old.product_id
    AND date >= coalesce(old.valuation_date, (SELECT date FROM stock_receipts WHERE id = old.stock_receipt_id));
END;

CREATE TRIGGER stock_costs_after_delete AFTER DELETE ON stock_costs BEGIN
  DELETE FROM average_costs WHERE product_id = old.product_id
    AND date >= coalesce(old.valuation_date, (SELECT date FROM stock_receipts WHERE id = old.stock_receipt_id));
END;
