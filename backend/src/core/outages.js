// Network and disk errors, and PostgreSQL's classes for lost connections, exhausted resources, shutdown and I/O.
const OUTAGE_CODE =
  /^(ECONN(REFUSED|RESET)|E(HOST|NET)UNREACH|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|ENOSPC|EDQUOT|EFBIG|EROFS|EIO|ESTALE|EACCES|ENOTDIR|STORE_FAILED|08(?!P01)\w{3}|53\w{3}|57P0\d|58\w{3})$/;
// node-postgres gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client (has encountered a connection error|was closed))/;

/** Whether something that the server depends on is away, as opposed to a bug. Trying again later can work. */
export const isOutage = (error) => OUTAGE_CODE.test(error?.code) || OUTAGE_MESSAGE.test(error?.message);
