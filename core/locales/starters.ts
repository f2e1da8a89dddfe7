import type { StarterName } from '../company/starters';
import { phrases, type Translate } from './phrase';

const starters = phrases<StarterName>({
  Spruce: ['Spruce', 'Fichte', 'Épicéa', 'Abete rosso'],
  'Silver fir': ['Silver fir', 'Tanne', 'Sapin', 'Abete bianco'],
  Larch: ['Larch', 'Lärche', 'Mélèze', 'Larice'],
  'Scots pine': ['Scots pine', 'Föhre', 'Pin sylvestre', 'Pino silvestre'],
  'Douglas fir': ['Douglas fir', 'Douglasie', 'Douglas', 'Douglasia'],
  'Stone pine': ['Stone pine', 'Arve', 'Arole', 'Cembro'],
  Beech: ['Beech', 'Buche', 'Hêtre', 'Faggio'],
  Oak: ['Oak', 'Eiche', 'Chêne', 'Quercia'],
  Ash: ['Ash', 'Esche', 'Frêne', 'Frassino'],
  Maple: ['Maple', 'Ahorn', 'Érable', 'Acero'],
  Chestnut: ['Chestnut', 'Kastanie', 'Châtaignier', 'Castagno'],
  'Other conifer': ['Other conifer', 'Übriges Nadelholz', 'Autre résineux', 'Altra conifera'],
  'Other broadleaf': ['Other broadleaf', 'Übriges Laubholz', 'Autre feuillu', 'Altra latifoglia'],
  Sawlog: ['Sawlog', 'Stammholz', 'Grumes', 'Legname da sega'],
  'Industrial wood': ['Industrial wood', 'Industrieholz', 'Bois d’industrie', 'Legname industriale'],
  'Energy wood': ['Energy wood', 'Energieholz', 'Bois-énergie', 'Legna da energia'],
  Firewood: ['Firewood', 'Brennholz', 'Bois de feu', 'Legna da ardere'],
  'Poles and posts': ['Poles and posts', 'Stangen und Pfähle', 'Perches et pieux', 'Paleria'],
  'Timber harvest (example)': [
    'Timber harvest (example)',
    'Holzernte (Beispiel)',
    'Récolte du bois (exemple)',
    'Raccolta del legname (esempio)',
  ],
  'Young forest care (example)': [
    'Young forest care (example)',
    'Jungwaldpflege (Beispiel)',
    'Soins aux jeunes peuplements (exemple)',
    'Cura del bosco giovane (esempio)',
  ],
  'Road upkeep (example)': [
    'Road upkeep (example)',
    'Strassenunterhalt (Beispiel)',
    'Entretien des routes (exemple)',
    'Manutenzione strade (esempio)',
  ],
  'Work for others (example)': [
    'Work for others (example)',
    'Arbeiten für Dritte (Beispiel)',
    'Travaux pour tiers (exemple)',
    'Lavori per terzi (esempio)',
  ],
  'Administration (example)': [
    'Administration (example)',
    'Verwaltung (Beispiel)',
    'Administration (exemple)',
    'Amministrazione (esempio)',
  ],
  'Chainsaw (example)': ['Chainsaw (example)', 'Motorsäge (Beispiel)', 'Tronçonneuse (exemple)', 'Motosega (esempio)'],
  'Forestry tractor (example)': [
    'Forestry tractor (example)',
    'Forsttraktor (Beispiel)',
    'Tracteur forestier (exemple)',
    'Trattore forestale (esempio)',
  ],
  'Tree guard (example)': [
    'Tree guard (example)',
    'Einzelschutz (Beispiel)',
    'Protection de plant (exemple)',
    'Protezione per piantine (esempio)',
  ],
  'Meal (example)': ['Meal (example)', 'Mahlzeit (Beispiel)', 'Repas (exemple)', 'Pasto (esempio)'],
  'Own car (example)': [
    'Own car (example)',
    'Privatauto (Beispiel)',
    'Voiture privée (exemple)',
    'Auto privata (esempio)',
  ],
  piece: ['piece', 'Stück', 'pièce', 'pezzo'],
  Ambulance: ['Ambulance', 'Sanität', 'Ambulance', 'Ambulanza'],
  'Air rescue': ['Air rescue', 'Flugrettung', 'Sauvetage aérien', 'Soccorso aereo'],
  'European emergency number': [
    'European emergency number',
    'Europäischer Notruf',
    'Numéro d’urgence européen',
    'Numero d’emergenza europeo',
  ],
  Police: ['Police', 'Polizei', 'Police', 'Polizia'],
  'Fire brigade': ['Fire brigade', 'Feuerwehr', 'Pompiers', 'Pompieri'],
  Poisoning: ['Poisoning', 'Vergiftung', 'Intoxication', 'Avvelenamento'],
});

/** A name that a company started with, in the user's language. Any other is shown as it was typed. */
export const starterName = (t: Translate, name: string): string =>
  Object.hasOwn(starters, name) ? t(starters[name as StarterName]) : name;
