import { anyOf, wordSet } from "./word-list";

/** Seldom anything but a verb, so a clause that opens with one is a command. */
export const PLAIN_VERBS = wordSet(`
  accept acknowledge activate adapt add adjust administer advertise advise affix agree allocate alter amend analyse
  analyze announce anonymise apologise apologize append apply appoint appraise approve arrange ask assemble assess
  assign assist attach attend audition authorise authorize automate bake begin bind bleed borrow brainstorm bring
  broaden buy calculate calibrate cancel cater certify chase choose circulate clarify clip collar collate collect
  commence commission communicate comp compare compile compose conduct configure confirm congratulate connect
  consolidate construct consult convert coordinate countersign create customise customize deactivate debug decide
  declare decline decorate deduct define defrost delete deliver demolish deploy deregister descale describe destroy
  determine develop devise deworm diagnose dig dilute disable disconnect discontinue discuss dismantle dispense dispose
  distribute docusign donate double-check draw e-file earmark edit efile emboss embroider enable encrypt endorse engage
  engrave enlarge enquire enrol enroll ensure enter erect escalate establish evaluate examine excavate execute expand
  expedite explain extend fasten fertilise fertilize fetch fill finalise finalize find finish formalise forward fulfil
  fulfill fumigate gather generate get give go grab grout halve hang harvest hem hop identify implement improve include
  incorporate indicate inform initiate inject inquire insert inspect instruct insulate integrate introduce investigate
  invite isolate itemise itemize join jot jump keep laminate lend lengthen let liaise locate lodge look loosen lubricate
  make marinate meet mention merge migrate modify negotiate neuter nominate notarise notarize notify nudge obtain omit
  onboard organise organize overnight pay persuade ping populate postpone pre-order preorder prep prepare prepay
  prescribe prioritise prioritize procure produce promote proofread propose provide publish pull pursue put qualify
  quantify raise reassure recheck reconcile reconnect rectify redact redo reduce refer register reimburse reinforce
  reinstate reject relay relocate remind remit remove render renew replace repot reschedule rescind research resolve
  respond restore resume retain retrieve revise revisit revoke sanitise sanitize scrub see seek select sell send serve
  settle sew share sharpen shorten simplify sort spay speak specify sterilise sterilize submit substitute suggest
  summarise summarize summon supervise suspend sweep tailor take talk tally teach tell terminate thank throw tidy trace
  transcribe translate transmit triage troubleshoot try tweak unblock uninstall unload unlock unpack unsubscribe upload
  vacate vaccinate vacuum validate verify waive warn widen winterise winterize withdraw withhold worm write
`);

/** Verbs that are nouns too: "quote Jo" is a command, and "quote accepted" is not. */
export const TWO_WAY_VERBS = wordSet(`
  action alert archive bell block book brief build bump buzz call cc change charge check circle clean clear close come
  complete contact copy correct courier cut debrief decant despatch dial dictate discharge dispatch dispute dm do
  download draft drive drop email exchange expense export facetime fax figure file fit fix flag flick flush follow
  format frame hand head help hire hold import install invoice iron issue knock label launch lay leave listen load lock
  log loop mail measure mend message mock mop move mow nip open order pack page paint pass patch pencil pester phone
  pick place plaster poke polish pop post print process prod proof prune purchase push query quote reach read rebook
  recap record redline refill refund release relist remake repair reply request reserve reset return review rig ring run
  scan schedule scrap seal set shift ship shoot shortlist show shred sign sketch slot sms source splice split square
  stick stop strip supply swap swing switch sync tag tee text tighten top touch tow track transfer trim turn tweet type
  unplug update upgrade visit void wash weed whatsapp wire wrap zap
`);

/** Mostly nouns or names. They need "the", "him" or the like after them, or a time. */
export const RARE_VERBS = wordSet(`
  answer appeal audit back balance bank bid bill board brush budget carry cash catch chat claim cook cost count cover
  credit debit demo deposit design discount document drain estimate feed fund grade handle increase insure interview
  lead lift line link list lower map mark match monitor mount note offer outline paste photograph pitch plan plant pour
  practise present price program rank rate rehearse rent report roll sand save scope score screen search secure service
  shop sit size slack spec spray stage stamp start stock store study survey test tile time total train treat trial tune
  use value view walk watch water weigh weld work zoom
`);

export const CALL_OR_RING = wordSet("call ring");
export const PHONING = wordSet("phone", CALL_OR_RING);
export const CALL = anyOf(PHONING);
export const PHONING_FORMS = wordSet("calling ringing phoning");

/** After "will", these foretell a state and promise nothing. */
export const STATE_VERBS = wordSet(`
  be cost need want think like love hate prefer miss feel seem stay remain last expire rise fall depend lose wait cope
  manage survive live retire turn mean vary suit struggle consider continue appreciate rather know rain lapse end
  increase include use recommend keep stick mull bear
`);

/** With a future time, "is ...ing" of one of these is an arrangement. */
export const ARRANGING_FORMS = wordSet(
  `
  coming dropping popping swinging stopping bringing paying signing delivering collecting
  picking getting confirming checking chasing following returning meeting seeing visiting submitting reviewing fitting
  installing inspecting shipping dispatching transferring wiring ordering booking quoting drafting preparing filing
  speaking talking putting doing sorting looking invoicing issuing letting arriving deciding presenting trying
`,
  PHONING_FORMS,
);

/** These are promises even with no time. */
export const SENDING_FORMS = wordSet(`
  sending resending emailing texting posting mailing faxing forwarding uploading whatsapping messaging couriering
`);

/** After one of these, "by" means a visit and sets no deadline. */
export const VISITING = wordSet(`
  swing swings swinging stop stops stopping stopped pop pops popping popped drop drops dropping dropped come comes coming
`);

/** What somebody can be asked to do for the writer. */
export const SUPPLYING_VERBS = wordSet(`
  send resend email text post mail fax forward upload provide return sign bring drop pay confirm get let complete
`);

/** After "call Jo and", these say what the call is for. */
export const PURPOSE_VERBS = wordSet(`
  ask tell let see check confirm find explain say discuss apologise apologize thank offer give go talk walk get advise
  arrange remind chase inform book rebook schedule reschedule cancel agree take make sort set request query
`);

/** These take a whole statement as their object, as in "check it was paid". */
export const STATEMENT_TAKERS = wordSet(`
  advised agreed ask check confirm confirmed confirms ensure expects explain explained hope hopes insists know mention
  mentioned promised promises reckon reckons said say says see sure swears think thinks thought verify
`);

export const IRREGULAR_PAST = wordSet(`
  ate became began bought broke broken brought built came caught chose chosen done drew driven drove fell felt flew
  forgot forgotten found gave given gone got had heard held hung kept knew left lent lost made meant met paid ran rang
  rung said saw seen sent shown sold spent spoke spoken stood stuck sworn taken taught thought threw told took
  understood went withdrew withdrawn woke won wrote written resent overpaid undone froze frozen
`);

/** The same in the past as in a command. */
export const UNCHANGING_VERBS = wordSet("put set cut let read reset quit shut hit split cost");

export const NOT_PAST = wordSet(`
  need feed speed proceed exceed bleed seed weed deed bed red shed wed shred embed hundred indeed ed fred ted ned jed
  ahmed mohammed mohamed jared syed alfred mildred winifred saeed khaled waleed javed med
`);

/** Present forms that make a clause a statement. */
export const STATEMENT_VERBS = wordSet(`
  is are am was were has had does did can could will would should might must been says wants needs likes loves thinks
  reckons looks seems sounds starts ends expires runs goes comes takes gets keeps makes lives knows prefers opens closes
  arrives begins includes covers shows stays remains pays owes uses feels works costs leaves finishes renews applies
`);
