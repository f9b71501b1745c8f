export function formatBatchTitle(batch: { subject: string; grade: string; name: string }): string {
  const title = `${batch.grade} ${batch.subject}`.trim();
  return batch.name ? `${title} · ${batch.name}` : title;
}
