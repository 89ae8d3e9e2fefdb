import { Router } from 'express';
import type { Pool } from 'pg';
import { ApiError } from '../http/api-error';

export function createHealthRouter({ pool }: { pool: Pool }): Router {
  return Router().get('/health', async (_request, response) => {
    try {
      await pool.query('SELECT 1');
    } catch {
      throw new ApiError('serviceUnavailable', 'The database is unreachable.');
    }
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });
}
