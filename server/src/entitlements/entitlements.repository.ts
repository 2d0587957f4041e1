import type {CreditPeriod} from '@mintgauge/core';
import type {Queryable} from '../database/pool';

/** Returns the period as last stored, which may have ended. */
export async function findCreditPeriod(
  database: Queryable,
  userId: string,
): Promise<CreditPeriod | null> {
  const {rows} = await database.query<CreditPeriod>(
    `SELECT plan, period_start AS "periodStart", period_end AS "periodEnd", grades_used AS "gradesUsed"
     FROM entitlements WHERE user_id = $1`,
    [userId],
  );
  return rows[0] ?? null;
}

export async function saveCreditPeriod(
  database: Queryable,
  userId: string,
  period: CreditPeriod,
): Promise<void> {
  await database.query(
    `INSERT INTO entitlements (user_id, plan, period_start, period_end, grades_used)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id) DO UPDATE SET plan = $2, period_start = $3, period_end = $4, grades_used = $5`,
    [
      userId,
      period.plan,
      period.periodStart,
      period.periodEnd,
      period.gradesUsed,
    ],
  );
}
