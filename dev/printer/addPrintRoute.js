const tsx = require('tsx/cjs/api');

const { PRINT_PATH } = tsx.require('./printRequest.ts', module.filename);

async function printToResponse(request, response) {
  // Loaded on demand, so that the dev server also starts on a computer without Chromium.
  const { handlePrintRequest } = tsx.require('./handlePrintRequest.ts', module.filename);
  await handlePrintRequest(request, response);
}

/** Wraps Metro's middleware. */
function addPrintRoute(middleware) {
  return (request, response, next) =>
    request.url === PRINT_PATH ? printToResponse(request, response).catch(next) : middleware(request, response, next);
}

module.exports = { addPrintRoute };
