/** @jest-environment node */
const { findSyntaxErrors } = require('./findSyntaxErrors');

function createPlist(body) {
  return `<plist version="1.0"><dict>${body}</dict></plist>`;
}

it.each([
  ['Voice.swift', 'func speak() { print("hello") }'],
  ['Info.plist', createPlist('<key>A</key><true/>')],
  ['InfoPlist.strings', '/* Purpose */\n"A" = "Say \\"hi\\"";\nB = "b";'],
  ['Minutes.storekit', '{"products": []}'],
  ['strings.xml', '<resources><string name="a">A</string></resources>'],
])('accepts a valid %s', (filePath, text) => {
  expect(findSyntaxErrors(filePath, text)).toEqual([]);
});

it.each([
  ['a missing brace', 'Voice.swift', 'func speak() { print("hello")'],
  ['a stray token', 'Voice.swift', 'let = = 1'],
  ['a value without a key', 'Info.plist', createPlist('<true/>')],
  ['an unclosed element', 'Info.plist', createPlist('<key>A<true/>')],
  ['a missing semicolon', 'InfoPlist.strings', '"A" = "a"\n"B" = "b";'],
  ['a trailing comma', 'Minutes.storekit', '{"products": [],}'],
  ['a bare ampersand', 'strings.xml', '<string>A & B</string>'],
])('reports %s in %s', (description, filePath, text) => {
  expect(findSyntaxErrors(filePath, text)).not.toEqual([]);
});
