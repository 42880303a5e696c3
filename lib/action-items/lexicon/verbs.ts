import { wordSet } from "./word-list";

/** Seldom anything but a verb, so a clause that opens with one is a command. */
export const PLAIN_VERBS = wordSet(`
  accept acknowledge activate add adjust advertise advise agree allocate alter amend analyse analyze announce apologise
  apologize apply appoint approve arrange ask assemble assess assign attach attend authorise authorize bake begin bleed
  borrow bring buy calculate calibrate cancel certify chase choose circulate clarify collate collect compare compile
  configure confirm congratulate connect consult convert coordinate countersign create deactivate decide deduct delete
  deliver descale determine diagnose dig disable disconnect discuss dismantle distribute donate double-check draw edit
  enable enrol enroll enquire ensure enter escalate establish evaluate examine expedite explain extend fetch fill
  finalise finalize find finish forward gather generate get give go grab hang identify implement include inform inquire
  inspect instruct introduce investigate invite join keep laminate lend let locate lodge look make meet migrate
  modify negotiate notarise notarize notify nudge obtain onboard organise organize pay persuade ping prep prepare
  prescribe proofread propose provide publish pull put raise recheck reconcile reconnect redo reduce refer register
  reimburse reinstate remind remove renew replace reschedule research resolve respond restore retrieve revise revisit
  sanitise see seek select sell send serve settle share simplify sort speak submit suggest summarise summarize suspend
  take talk teach tell terminate thank throw tidy translate troubleshoot try tweak uninstall unblock unload unlock
  bind adapt administer affix anonymise append appraise assist audition automate brainstorm broaden cater clip collar
  commence commission communicate compose conduct consolidate construct customise customize debug declare decline
  decorate define demolish deploy deregister describe destroy develop devise deworm dilute discontinue dispose earmark
  embroider emboss encrypt endorse engage engrave enlarge erect excavate execute expand fasten fertilise fertilize
  formalise fulfil fulfill fumigate grout halve hem improve incorporate indicate initiate inject insert insulate integrate
  isolate itemise itemize lengthen liaise loosen lubricate merge mention neuter nominate obtain omit overnight populate
  postpone preorder pre-order prepay prioritise prioritize procure produce promote pursue qualify quantify reassure
  rectify redact reinforce reject relay relocate remit render repot rescind resume retain revoke sanitize scrub sew
  sharpen shorten spay specify sterilise sterilize substitute summon supervise sweep tailor tally terminate transcribe
  transmit trace unpack unsubscribe vaccinate vacuum vacate widen winterize winterise withhold worm harvest jot
  comp hop jump upload validate verify waive warn withdraw write e-file efile docusign defrost marinate dispense triage
`);

/** Verbs that are nouns too: "quote Jo" is a command, and "quote accepted" is not. */
export const TWO_WAY_VERBS = wordSet(`
  alert archive assist block book brief build bump buzz call cc change charge check circle clean clear close complete
  contact copy correct courier cut dial dispatch despatch do dm download draft drive drop email export facetime fax
  figure file fit fix flag flush follow hand help hire hold import invoice issue knock label lay leave load lock log
  loop mail measure mend message mock mop move mow nip open order pack paint patch pencil phone pick place plaster
  polish pop post print process proof prune purchase push query quote reach read rebook record refill refund release
  remake repair reply request reserve reset return review ring run scan schedule seal set ship shoot shortlist show shred
  sign sms sketch source stop strip supply swap swing switch sync tag text tighten touch track transfer trim turn type
  install debrief decant discharge dispute exchange expense format frame iron launch listen page patch pester poke prod recap
  register relist rig scrap shift slot splice split square stick tee tweet unplug void weed
  update upgrade visit void wash whatsapp wire wrap zap bell flick head come pass action dictate redline tow top
`);

/** Mostly nouns or names. They need "the", "him" or the like after them, or a time. */
export const RARE_VERBS = wordSet(`
  answer appeal audit back balance bank bid bill board budget cash catch chat claim cook cost count cover credit debit
  demo deposit design discount document drain estimate feed fund grade increase insure interview iron lead lift line
  link list lower map mark match monitor mount note offer outline paste photograph pitch plan plant pour practise present
  price program rank rate register rehearse rent report rig roll sand save score screen search secure service shop sit
  size slack spray stage stamp start stock store study survey tell test tile time total train treat trial tune use value
  view walk watch water weigh weld work zoom brush carry handle scope spec
`);

/** After "will", these foretell a state and promise nothing. */
export const STATE_VERBS = wordSet(`
  be cost need want think like love hate prefer miss feel seem stay remain last expire rise fall depend lose wait cope
  manage survive live retire turn mean vary suit struggle consider continue appreciate rather know rain lapse end
  increase include use recommend keep stick mull bear
`);

/** With a future time, "is ...ing" of one of these is an arrangement. */
export const ARRANGING_FORMS = wordSet(`
  calling ringing phoning coming dropping popping swinging stopping bringing paying signing delivering collecting
  picking getting confirming checking chasing following returning meeting seeing visiting submitting reviewing fitting
  installing inspecting shipping dispatching transferring wiring ordering booking quoting drafting preparing filing
  speaking talking putting doing sorting looking invoicing issuing letting arriving deciding presenting trying
`);

/** These are promises even with no time. */
export const SENDING_FORMS = wordSet(`
  sending resending emailing texting posting mailing faxing forwarding uploading whatsapping messaging couriering
`);

/** After one of these, "by" means a visit and sets no deadline. */
export const VISITING = /^(?:swing|stop|pop|drop|come|coming)/;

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
  check confirm verify ensure sure know say see hope ask explain mention said says say promised promises confirmed
  confirms agreed thinks think thought reckons reckon mentioned advised explained hopes expects insists swears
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
