/** A sentence to type in Translate. `|` separates clauses. */
export const TYPED_SCRIPT = {
  de: ['Fährt dieser Zug direkt zum Flughafen, |oder muss ich umsteigen?'],
  en: ['Does this train go straight to the airport, |or do I have to change?'],
  es: ['¿Este tren va directo al aeropuerto, |o tengo que hacer transbordo?'],
  nl: [
    'Gaat deze trein rechtstreeks naar de luchthaven, |of moet ik overstappen?',
  ],
  fr: ['Ce train va-t-il directement à l’aéroport, |ou dois-je changer ?'],
};
