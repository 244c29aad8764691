/** Function words, and words that describe any problem without identifying a record. */
const STOP_WORDS = new Set(
  `a about above after again all almost already also always am an and another any anymore anything
  are arent around as at away bad badly be because been before behind being below beside both but
  by came can cannot cant come comes coming completely constantly could couldnt did didnt do does
  doesnt doing done dont down during each either enough even ever every for from get gets getting
  go goes going gone got had has hasnt have havent having he her here him his how i if im in into
  is isnt it its itself ive just keep keeps kept like lot lots made make makes making maybe me
  might more much my near need needed needs never next no nor not nothing now of off on one only
  onto or our out over please properly quite really s seem seems she should so some something
  sometimes still suddenly than that thats the their them then there theres these they thing think
  this those through to today too totally under underneath until up us very was wasnt we went were
  what whats when where which while who whos why will with without wont would wouldnt yesterday
  yet you your

  acting break breaks broke broken busted fail failed failing faulty fix help issue issues problem
  problems room stop stopped stops strange trouble weird work worked working works wrong`.split(
    /\s+/,
  ),
);

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}
