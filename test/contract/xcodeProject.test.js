/** @jest-environment node */
import fs from 'node:fs';
import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import plist from 'plist';
import { listFiles } from '../../scripts/listFiles';

const IOS_DIRECTORY = path.resolve(__dirname, '../../ios');
const FONT_DIRECTORY = path.resolve(__dirname, '../../src/assets/fonts');

function readIosFile(relativePath) {
  return fs.readFileSync(path.join(IOS_DIRECTORY, relativePath), 'utf8');
}

const { objects } = parse(readIosFile('Sotto.xcodeproj/project.pbxproj'));

/** Returns the absolute path of a file or group, which is relative to its parent group. */
function resolveObjectPath(objectId) {
  const { path: ownPath = '', sourceTree } = objects[objectId];
  const parentId = Object.keys(objects).find(id =>
    objects[id].children?.includes(objectId),
  );
  const isRelativeToParent = parentId && sourceTree === '<group>';
  return path.resolve(
    isRelativeToParent ? resolveObjectPath(parentId) : IOS_DIRECTORY,
    ownPath,
  );
}

function listBuildPhaseFiles(phaseType) {
  return Object.values(objects)
    .filter(object => object.isa === phaseType)
    .flatMap(phase => phase.files)
    .map(buildFileId => resolveObjectPath(objects[buildFileId].fileRef));
}

function selectPaths(filePaths, pattern) {
  return filePaths.filter(filePath => pattern.test(filePath)).sort();
}

const fontPaths = selectPaths(listFiles(FONT_DIRECTORY), /\.ttf$/);

it('compiles exactly the Swift and Objective-C files on disk', () => {
  const sourcePaths = selectPaths(listFiles(IOS_DIRECTORY), /\.(swift|m)$/);
  expect(listBuildPhaseFiles('PBXSourcesBuildPhase').sort()).toEqual(
    sourcePaths,
  );
});

it('copies every font into the app bundle', () => {
  const resourcePaths = listBuildPhaseFiles('PBXResourcesBuildPhase');
  expect(selectPaths(resourcePaths, /\.ttf$/)).toEqual(fontPaths);
});

it('lists every font in UIAppFonts', () => {
  const { UIAppFonts } = plist.parse(readIosFile('Sotto/Info.plist'));
  expect(UIAppFonts.sort()).toEqual(
    fontPaths.map(fontPath => path.basename(fontPath)),
  );
});
