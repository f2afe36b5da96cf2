// Serves the output of `npm run build:preview` on the loopback port in the first argument.
const {createServer} = require('node:http');

const handleRequest = require('serve-handler');

createServer((request, response) =>
  handleRequest(request, response, {public: 'out'}),
).listen(Number(process.argv[2]), '127.0.0.1');
