import { Router } from 'express';
import type { Pool } from 'pg';

export function createHealthRouter({ pool }: { pool: Pool }): Router {
  return Router().get('/health', async (_request, response) => {
    await pool.query('SELECT 1');
    response.json({ status: 'ok' });
  });
}
