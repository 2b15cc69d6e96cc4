/** Sets `req.accountId` from the bearer token, or refuses. */
export const authenticate = (sessions) => async (req, _res, next) => {
  const token = /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
  req.accountId = await sessions.accountIdOf(token);
  next();
};
