import type { HandheldContext } from '../context';
import { getCompanyKey } from '../storage/scope';

const RESERVATION_SIZE = 50;
/** So a device that goes offline holds between 50 and 99 SSCCs. */
const MIN_POOL_SIZE = 50;

/** SSCCs that the server has reserved for this device alone, so that they can be issued offline. */
export function createSsccPool({ api, background, connectivity, database, sessions }: HandheldContext) {
  function getPoolKey() {
    const session = sessions.getSession();
    const gs1Prefix = session?.account.company.settings.gs1Prefix;
    return gs1Prefix ? { companyKey: getCompanyKey(session.serverUrl, session.account.company.id), gs1Prefix } : null;
  }

  const refillPool = background.createJob(async () => {
    const session = sessions.getSession();
    const poolKey = getPoolKey();
    if (!poolKey || !connectivity.isOnline()) return;
    const [row] = await database.queryRows<{ size: number }>(
      'background',
      'SELECT count(*) AS size FROM sscc_pool WHERE company = ? AND gs1_prefix = ?',
      [poolKey.companyKey, poolKey.gs1Prefix],
    );
    if ((row?.size ?? 0) >= MIN_POOL_SIZE || sessions.getSession() !== session) return;
    const { gs1Prefix, ssccs } = await api.callSignedIn('reserveSsccs', { body: { count: RESERVATION_SIZE } });
    await database.queryRows(
      'background',
      'INSERT INTO sscc_pool (company, gs1_prefix, sscc) SELECT ?, ?, value FROM json_each(?)',
      [poolKey.companyKey, gs1Prefix, JSON.stringify(ssccs)],
    );
  });

  async function allocateSscc(): Promise<string | null> {
    const poolKey = getPoolKey();
    if (!poolKey) return null;
    const [row] = await database.queryRows<{ sscc: string }>(
      'scan',
      `DELETE FROM sscc_pool
       WHERE sequence = (SELECT min(sequence) FROM sscc_pool WHERE company = ? AND gs1_prefix = ?) RETURNING sscc`,
      [poolKey.companyKey, poolKey.gs1Prefix],
    );
    void refillPool();
    return row?.sscc ?? null;
  }

  return { refillPool, allocateSscc };
}
