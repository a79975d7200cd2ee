const path = require('node:path');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');
const { XMLValidator } = require('fast-xml-parser');
const plist = require('plist');

registerDynamicLanguage({ swift });

const STRINGS_TOKEN_PATTERN =
  /\/\*[\s\S]*?\*\/|\/\/.*|(?:"(?:[^"\\\n]|\\.)+"|\w+)\s*=\s*"(?:[^"\\\n]|\\.)*"\s*;/g;

function findSwiftNodeErrors(node) {
  const { start, end } = node.range();
  const lineNumber = start.line + 1;
  if (node.kind() === 'ERROR') {
    return [`line ${lineNumber}: unexpected "${node.text().split('\n')[0]}"`];
  }
  // The parser recovers from a missing token by inserting a zero-width leaf.
  if (node.isLeaf() && start.index === end.index) {
    return [`line ${lineNumber}: missing "${node.kind()}"`];
  }
  return node.children().flatMap(findSwiftNodeErrors);
}

/**
 * The grammar rejects some valid Swift: `switch try await`, `if let x = try? await`,
 * typed throws, `nonisolated(unsafe)`, `#if` around members, and `()` as a value.
 */
function findSwiftErrors(text) {
  return findSwiftNodeErrors(parse('swift', text).root());
}

function findXmlErrors(text) {
  const { err: error } = XMLValidator.validate(text);
  return error ? [`line ${error.line}: ${error.msg}`] : [];
}

function findParserErrors(parseText, text) {
  try {
    parseText(text);
    return [];
  } catch (error) {
    return [error.message];
  }
}

function findPlistErrors(text) {
  // plist.parse accepts some malformed XML.
  const xmlErrors = findXmlErrors(text);
  return xmlErrors.length > 0 ? xmlErrors : findParserErrors(plist.parse, text);
}

function findJsonErrors(text) {
  return findParserErrors(JSON.parse, text);
}

function findStringsErrors(text) {
  const remainder = text.replace(STRINGS_TOKEN_PATTERN, '').trim();
  return remainder
    ? [`expected "key" = "value"; but found ${remainder.split('\n')[0]}`]
    : [];
}

const ERROR_FINDER_BY_EXTENSION = {
  '.entitlements': findPlistErrors,
  '.json': findJsonErrors,
  '.plist': findPlistErrors,
  '.storekit': findJsonErrors,
  '.storyboard': findXmlErrors,
  '.strings': findStringsErrors,
  '.swift': findSwiftErrors,
  '.xcprivacy': findPlistErrors,
  '.xcscheme': findXmlErrors,
  '.xml': findXmlErrors,
};

function hasSyntaxCheck(filePath) {
  return path.extname(filePath) in ERROR_FINDER_BY_EXTENSION;
}

/** Returns a message for each syntax error in `text`, parsed by the extension of `filePath`. */
function findSyntaxErrors(filePath, text) {
  return ERROR_FINDER_BY_EXTENSION[path.extname(filePath)](text);
}

module.exports = { findSyntaxErrors, hasSyntaxCheck };
