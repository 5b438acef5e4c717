/** Words for a street, as alternatives of a regular expression. */

// "Acacia Road", "Rua das Flores" and "Hauptstraße".
export const STREET_SUFFIX =
  'Street|Road|Avenue|Lane|Drive|Crescent|Mews|Boulevard|Stra(?:ß|ss)e|Caddesi';
export const STREET_PREFIX =
  'Rua|Rue|Calle|Carrer|Via|Viale|Vicolo|Corso|Avenida|Avinguda|Avenue|Boulevard|Bulevardul|Calea|Chemin|Impasse|Quai|Allée|Travessa|Estrada|Paseo|Passeig|Ulica|[Uu]l\\.|Strada|Jalan|Đường';
export const STREET_ENDING =
  'stra(?:ß|ss)e|gasse|allee|straat|laan|gracht|gatan|vägen|veien|vejen|katu';

// These have other meanings, so they count only beside a house number.
export const ABBREVIATED_SUFFIX =
  'St|Rd|Ave?|Blvd|Dr|Ln|Ct|Pl|Cres|Gdns|Terr?|Tce|Hwy|Pkwy';
export const AMBIGUOUS_SUFFIX = `${ABBREVIATED_SUFFIX}|Sq|Alley|Broadway|Causeway|Chase|Circle|Circus|Close|Cottages|Court|Croft|Embankment|End|Esplanade|Gardens|Gate|Green|Grove|Heights|Highway|Hill|Loop|Mansions|Marg|Meadow|Parade|Park|Parkway|Place|Plaza|Quay|Rise|Row|Square|Terrace|Trail|Vale|Villas|Walk|Way|Wharf|Yard`;
export const AMBIGUOUS_PREFIX =
  'Piazza|Piazzale|Plaza|Plaça|Praça|Place|Largo|Campo|Rambla|Camino|Carrera|Alameda|Cours|Route|Am|Im|Zu[mr]|An der|Auf der|Unter den|Plac|Aleja|Náměstí|Odos|(?:[Aa]l|[Aa]v|[Aa]vda|[Bb]d|Cra|Jl)\\.|C/';
export const AMBIGUOUS_ENDING =
  'str\\.?|weg|platz|damm|ufer|markt|plein|kade|dijk|singel|gata|gade|havn|vej|vei|vegur|torv|torget|plads|ntie|utca| út|ulic[ae]|cesta|náměstí|s gate|caddesi|sokak|sokağı| (?:cd|cad|sk|sok)\\.|улица|проспект|переулок|набережная';

/** So common in descriptions that they also need capitals: "8 Orchard View". */
export const CAPITALIZED_SUFFIX =
  'Approach|Arcade|Bank|Common|Cove|Cross|Fields?|Mount|Passage|Path|Promenade|Ridge|View';

export const UNCASED_STREET = 'ถนน|ซอย|شارع|طريق|خیابان|רחוב|שדרות';
