const MATCH_SCORE = 2;
const SIMILAR_SCORE = 1;
const SUBSTITUTION_SCORE = -0.9;
const GAP_SCORE = -1;
/** Several words often become one token: "twenty five" to "25", "e mail" to "email". */
const MERGE_SCORE = -0.4;
/** Per token that is skipped before the alignment begins. */
const SHIFT_SCORE = -0.05;
const SIMILAR_PREFIX_LENGTH = 3;

function isNumeric(key) {
  return key[0] >= '0' && key[0] <= '9';
}

function scorePair(oldKey, newKey) {
  if (oldKey === newKey) {
    return MATCH_SCORE;
  }
  if (newKey.startsWith(oldKey.slice(0, SIMILAR_PREFIX_LENGTH))) {
    return SIMILAR_SCORE;
  }
  return isNumeric(oldKey) || isNumeric(newKey) ? 0 : SUBSTITUTION_SCORE;
}

function scoreDeletion(oldKey, newKey) {
  return isNumeric(newKey) || newKey.includes(oldKey) ? MERGE_SCORE : GAP_SCORE;
}

function fillScoreTable(oldKeys, newKeys, expectedShift) {
  const createRow = () => new Float64Array(newKeys.length + 1);
  const table = [
    createRow().map(
      (_, column) => SHIFT_SCORE * Math.abs(column - expectedShift),
    ),
  ];
  oldKeys.forEach((oldKey, row) => {
    const above = table[row];
    const scores = createRow();
    scores[0] = above[0] + SHIFT_SCORE;
    newKeys.forEach((newKey, column) => {
      scores[column + 1] = Math.max(
        above[column] + scorePair(oldKey, newKey),
        above[column + 1] + scoreDeletion(oldKey, newKey),
        scores[column] + GAP_SCORE,
      );
    });
    table.push(scores);
  });
  return table;
}

/** Returns the best cell at which either sequence is used up. */
function findEndCell(table) {
  const lastRow = table.length - 1;
  const lastColumn = table[0].length - 1;
  const cells = [
    ...Array.from(table[0], (_, column) => [lastRow, column]).slice(1),
    ...table.map((_, row) => [row, lastColumn]).slice(1),
  ];
  const getScore = ([row, column]) => table[row][column];
  return cells.reduce((best, cell) =>
    getScore(cell) > getScore(best) ? cell : best,
  );
}

/**
 * Aligns two non-empty token sequences that overlap (Needleman-Wunsch with free
 * end gaps). `oldKeys[0]` is expected near `newKeys[expectedShift]`.
 *
 * Returns `matchCount`, and `newCounts`, whose entry `i` is the number of new
 * tokens up to and including old token `i`. Old tokens past the end of
 * `newKeys` have no entry.
 */
export function alignTokens(oldKeys, newKeys, expectedShift) {
  const table = fillScoreTable(oldKeys, newKeys, expectedShift);
  let [row, column] = findEndCell(table);
  const newCounts = new Array(row).fill(0);
  let matchCount = 0;
  while (row > 0 && column > 0) {
    const pairScore = scorePair(oldKeys[row - 1], newKeys[column - 1]);
    newCounts[row - 1] = column;
    if (table[row][column] === table[row - 1][column - 1] + pairScore) {
      matchCount += pairScore === MATCH_SCORE ? 1 : 0;
      row -= 1;
      column -= 1;
    } else if (table[row][column] === table[row][column - 1] + GAP_SCORE) {
      column -= 1;
    } else {
      row -= 1;
    }
  }
  return { newCounts, matchCount };
}
