/** Runs a company's queued runs of `job` now, delayed ones included. A test server has no job runner. */
export async function runQueuedJobs({dependencies}, company, job) {
  const {rows} = await dependencies.pool.query(
    "DELETE FROM pgboss.job WHERE name = $1 AND data ->> 'companyId' = $2 RETURNING data",
    [job.name, company.id],
  );
  for (const {data} of rows) {
    await job.run(dependencies, data);
  }
  return rows.length;
}
