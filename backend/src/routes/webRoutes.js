import compression from 'compression';
import express from 'express';

// Expo puts a hash of the content in the name of every script, font and image.
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

function setHeaders(res, file) {
  const forGood = 'public, max-age=31536000, immutable';
  res.setHeader('Cache-Control', HASHED_NAME.test(file) ? forGood : 'no-cache');
}

function sayNotBuilt(_req, res) {
  res
    .status(404)
    .type('text')
    .send('The API is running. To build the browser app, run: npm start\n');
}

export const webRoutes = (webDir) =>
  express.Router().use(compression(), express.static(webDir, { setHeaders })).get('/', sayNotBuilt);
