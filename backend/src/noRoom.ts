/** What file systems, libvips, SQLite, PostgreSQL and S3 stores say when they are full. */
const NO_ROOM =
  /ENOSPC|EDQUOT|EFBIG|No space left|File too large|SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|^53100|StorageFull|QuotaExceeded/;

export function isNoRoom(error: unknown): error is Error {
  if (!(error instanceof Error)) return false;
  return NO_ROOM.test(`${(error as NodeJS.ErrnoException).code} ${error.name} ${error.message}`);
}
