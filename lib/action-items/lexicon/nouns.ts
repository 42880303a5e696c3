import { wordSet } from "./word-list";

/** Things that get sent or prepared, so "quote to Jo by Friday" needs no verb. */
export const DELIVERABLES = wordSet(`
  accounts addendum agenda agreement agreements answer application applications artwork bid bids breakdown brief
  brochure bundle catalog catalogue cert certificate certificates certs cheque comments comps contract contracts copies
  copy costings cv cvs deck deposit details disclosures documents draft drafts drawings estimate estimates feedback
  figures flyer flyers form forms info information invoice invoices itinerary letter letters link listing manifest memo
  menu menus minutes mockup mockups nda newsletter notes notice numbers offer pack paperwork payment payslips photos
  pics plan plans po prescription presentation price prices pricing proof proofs proposal proposals questionnaire
  quotation quote quotes receipt receipts references referral referrals refill refund refunds renewal replacement reply
  report reports response resume resumes returns roster rota rx sample samples schedule script scripts sheets shortlist
  slides sow spec specs statement statements submission summary tender terms timesheet timesheets update valuation
  waiver
`);

/** With a time and nothing else, one of these is somewhere to be. */
export const APPOINTMENTS = wordSet(`
  visit viewing showing meeting demo survey walkthrough walk-through tasting fitting pickup pick-up collection
  zoom consult consultation inspection valuation interview
`);

/** After a word such as "order" or "phone", these show it to be a noun. */
export const NOUN_FOLLOWERS = wordSet(`
  of from number no num ref code address id centre center quality log date length duration signal battery history
  query enquiry inquiry size rise status total value amount fee cost went lasted
`);

/** "Dave the builder" introduces someone. */
export const ROLES = wordSet(`
  plumber builder electrician sparky roofer plasterer joiner carpenter decorator painter tiler gardener cleaner driver
  manager owner landlord landlady tenant agent buyer seller vendor solicitor lawyer accountant receptionist nurse
  doctor vet surveyor architect engineer foreman rep boss neighbour neighbor son daughter wife husband new
`);

/** These fall due on their own, so "payment due Friday" is a fact. */
export const MONEY = wordSet("payment deposit invoice invoices cheque renewal balance rent");

export const STREETS = wordSet("road rd street st avenue ave lane ln crescent terrace boulevard blvd gardens floor");

export const PHONES = wordSet("mobile cell landline number office line phone home work reception switchboard");

/** Near one of these, a bare number is money or a count. */
export const PRICE_WORDS = wordSet(`
  price priced quote quoted offer counter list relist sell discount reduce increase lower raise cap rate bid valued
  thermostat temperature pressure
`);

/** With no am or pm, these put 7 to 11 in the evening. */
export const EVENING_WORDS = wordSet("home dinner supper tea bed bedtime shift");
