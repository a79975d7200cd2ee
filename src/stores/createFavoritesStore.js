import { createStore } from 'zustand/vanilla';
import { updateAlphabeticalOrder } from '../services/favorites/alphabeticalOrder';
import {
  checkFavoriteCount,
  createFavorite,
  FAVORITE_KEY_PREFIX,
  getContentKey,
  hasContent,
  isFavorite,
} from '../services/favorites/favoriteRules';
import { indexFavorite } from '../services/favorites/searchFavorites';
import {
  createLoader,
  INITIAL_LOAD_STATE,
  READY_LOAD_STATE,
} from '../services/storage/createLoader';
import { compareNewestFirst } from '../services/storage/createRecord';

const contentKeysByPhrase = new WeakMap();

/** Review looks up every phrase of its session after each save. `phrase` must not change. */
function getCachedContentKey(phrase) {
  if (!contentKeysByPhrase.has(phrase)) {
    contentKeysByPhrase.set(phrase, getContentKey(phrase));
  }
  return contentKeysByPhrase.get(phrase);
}

/** Returns the store of favorites. Its state changes only after a write has succeeded. */
export function createFavoritesStore({ database }) {
  return createStore((setState, getState) => {
    let favoritesByContent = new Map();

    const loader = createLoader({
      database,
      getState,
      setState,
      async readState() {
        const loadedByContent = new Map();
        const { records, unreadableCount } = await database.readRecords({
          prefix: FAVORITE_KEY_PREFIX,
          isValid: isFavorite,
          onRecord(favorite) {
            indexFavorite(favorite);
            loadedByContent.set(getContentKey(favorite), favorite);
          },
        });
        favoritesByContent = loadedByContent;
        return {
          favorites: records.sort(compareNewestFirst),
          loadErrorCode: unreadableCount > 0 ? 'unreadable' : null,
        };
      },
    });

    function publishFavorites(favorites, changes) {
      updateAlphabeticalOrder(getState().favorites, favorites, changes);
      setState({ favorites });
    }

    /** Stores, in one write, those of `candidates` whose content is new. */
    async function addFavorites(candidates) {
      const newByContent = new Map();
      const valuesByKey = {};
      for (const favorite of candidates) {
        const key = getContentKey(favorite);
        if (!favoritesByContent.has(key) && !newByContent.has(key)) {
          newByContent.set(key, favorite);
          valuesByKey[FAVORITE_KEY_PREFIX + favorite.id] = favorite;
        }
      }
      if (newByContent.size === 0) {
        return;
      }
      const addedFavorites = [...newByContent.values()];
      const favorites = [...addedFavorites, ...getState().favorites];
      checkFavoriteCount(favorites.length);
      await database.writeValues(valuesByKey);
      newByContent.forEach((favorite, key) => {
        indexFavorite(favorite);
        favoritesByContent.set(key, favorite);
      });
      publishFavorites(favorites.sort(compareNewestFirst), { addedFavorites });
    }

    return {
      ...INITIAL_LOAD_STATE,
      favorites: [],
      pendingSaveCount: 0,

      loadFavorites: loader.loadState,

      /** Returns the favorite with the content of `phrase`, or undefined. */
      findFavorite: phrase =>
        hasContent(phrase)
          ? favoritesByContent.get(getCachedContentKey(phrase))
          : undefined,

      async saveFavorites(phrases) {
        setState({ pendingSaveCount: getState().pendingSaveCount + 1 });
        try {
          await loader.runWhenLoaded(() =>
            addFavorites(phrases.map(createFavorite)),
          );
        } finally {
          setState({ pendingSaveCount: getState().pendingSaveCount - 1 });
        }
      },

      restoreFavorite: favorite =>
        loader.runWhenLoaded(() => addFavorites([favorite])),

      deleteFavorite: id =>
        loader.runWhenLoaded(async () => {
          const { favorites } = getState();
          const favorite = favorites.find(candidate => candidate.id === id);
          if (favorite) {
            await database.removeValue(FAVORITE_KEY_PREFIX + id);
            favoritesByContent.delete(getContentKey(favorite));
            publishFavorites(
              favorites.filter(kept => kept !== favorite),
              { removedFavorite: favorite },
            );
          }
        }),

      /** Empties the state after the database has been cleared. */
      resetFavorites() {
        favoritesByContent = new Map();
        setState({ ...READY_LOAD_STATE, favorites: [] });
      },
    };
  });
}
