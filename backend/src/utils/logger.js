import winston from 'winston';

const { combine, json, timestamp } = winston.format;

export const logger = winston.createLogger({
  format: combine(timestamp(), json()),
  transports: [new winston.transports.Console({ stderrLevels: ['error', 'warn', 'info'] })],
});

/** Logs what failed and where. The error's message is left out: a database's quotes its rows. */
export function logFailure(what, error) {
  logger.error(what, {
    error: error.name,
    code: (error.parent ?? error.cause ?? error).code,
    at: error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm),
  });
}
