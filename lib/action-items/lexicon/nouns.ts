import { wordSet } from "./word-list";

/** Things that get sent or prepared, so "quote to Jo by Friday" needs no verb. */
export const DELIVERABLES = wordSet(`
  quote quotes quotation estimate invoice invoices proposal contract contracts agreement brochure catalogue catalog
  sample samples receipt statement statements report reports copy copies letter certificate cert drawings plans deck
  slides pricing price prices costings figures details info information paperwork forms form documents cv resume
  shortlist references menu proof proofs draft refund replacement referral prescription script refill rx spec specs
  link photos pics tender bid submission application timesheet timesheets summary breakdown itinerary agenda minutes
  comps valuation feedback offer reply response answer update terms sow nda po pack bundle brief mockups renewal
`);

/** With a time and nothing else, one of these is somewhere to be. */
export const APPOINTMENTS = wordSet(`
  visit viewing showing meeting demo survey walkthrough walk-through tasting fitting pickup pick-up collection
  consult consultation inspection valuation interview
`);

/** After a word such as "order" or "phone", these show it to be a noun. */
export const NOUN_FOLLOWERS = wordSet(`
  of from number no num ref code address id centre center quality log date length duration signal battery history
  status total value amount fee went lasted
`);

export const PHONES = wordSet("mobile cell landline number office line phone home work reception switchboard");

/** Near one of these, a bare number is money or a count. */
export const PRICE_WORDS = wordSet(`
  price priced quote quoted offer counter list relist sell discount reduce increase lower raise cap rate bid valued
  thermostat temperature pressure
`);

/** With no am or pm, these put 7 to 11 in the evening. */
export const EVENING_WORDS = wordSet("home dinner supper tea bed bedtime shift");
