DROP VIEW `summary_entries`;
CREATE VIEW `summary_entries` AS select
  balances.id as balance_id, station_id, business_date as date, list.key as breakdown,
  coalesce(entry.value ->> '$.productId', entry.value ->> '$.paymentMethod', entry.value ->> '$.category') as key,
  entry.value ->> '$.amount' as amount,
  cast(round(coalesce(entry.value ->> '$.quantity', 0) * 1000) as integer) as quantity
from balances, jsonb_each(summary) as list, jsonb_each(list.value) as entry
where status = 'closed' and deleted_at is null
  and list.key in ('salesByProduct', 'salesByPaymentMethod', 'expensesByCategory');