import ar from './ar.js';
import de from './de.js';
import en from './en.js';
import es from './es.js';
import fr from './fr.js';
import it from './it.js';
import ja from './ja.js';
import nl from './nl.js';
import pl from './pl.js';
import pt from './pt.js';
import ru from './ru.js';
import zh from './zh.js';

/** The guest pages' own words, model-written. Dates and counts stand beside a label, where nothing inflects. */
export const PAGE_WORDS = { en, es, fr, de, it, pt, nl, pl, ru, zh, ja, ar };
