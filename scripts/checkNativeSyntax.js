// Checks the syntax of the Swift sources and of both projects' resources.
// It needs no mobile SDK and compiles nothing. ktlint checks the Kotlin sources.
const fs = require('node:fs');
const { findSyntaxErrors, hasSyntaxCheck } = require('./findSyntaxErrors');
const { listFiles } = require('./listFiles');

const filePaths = ['ios', 'android'].flatMap(listFiles).filter(hasSyntaxCheck);
const errors = filePaths.flatMap(filePath =>
  findSyntaxErrors(filePath, fs.readFileSync(filePath, 'utf8')).map(
    message => `${filePath}: ${message}`,
  ),
);

errors.forEach(error => console.error(error));
console.log(`Parsed ${filePaths.length} files: ${errors.length} syntax errors`);
process.exitCode = errors.length > 0 ? 1 : 0;
