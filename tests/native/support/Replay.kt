package app.callmanager.telecom.core

// Plays tests/native/call-events.ts to the switchboard. It reads one tab-separated instruction a line, in which an
// empty field is null, and prints what has happened, as JSON, at each "observe".

private val device = FakeDevice()
private val lines = HashMap<Int, Line>()

private fun json(value: Any?): String = when (value) {
  is String -> "\"$value\""
  is Map<*, *> -> value.entries.joinToString(",", "{", "}") { "${json(it.key)}:${json(it.value)}" }
  is List<*> -> value.joinToString(",", "[", "]", transform = ::json)
  else -> "$value"
}

private fun Line.with(field: String, value: String?): Line = when (field) {
  "state" -> copy(state = LineState.valueOf(value!!))
  "incoming" -> copy(incoming = value.toBoolean())
  "address" -> copy(address = value)
  "isVoicemail" -> copy(isVoicemail = value.toBoolean())
  "isEmergency" -> copy(isEmergency = value.toBoolean())
  "simSlot" -> copy(simSlot = value?.toInt())
  "isConference" -> copy(isConference = value.toBoolean())
  "parentKey" -> copy(parentKey = value?.toInt())
  "mergeableKey" -> copy(mergeableKey = value?.toInt())
  "canHold" -> copy(canHold = value.toBoolean())
  "canText" -> copy(canText = value.toBoolean())
  "cause" -> copy(cause = EndCause.valueOf(value!!))
  else -> error("A line has no $field")
}

private fun report(key: Int, changes: List<String?>) {
  val before = lines[key] ?: Line(key, device.now(), LineState.DIALLING)
  val line = changes.chunked(2).fold(before) { line, (field, value) -> line.with(field!!, value) }
  lines[key] = line
  device.board.onLine(line)
}

private fun observe() {
  device.pass()
  val records = device.journal.read()
  val seen = mapOf(
    "snapshot" to device.board.snapshot.toMap(),
    "records" to records.map { it.toMap() },
    "vibrations" to device.vibrations.map { "${it.event.name.lowercase()} ${it.level}" },
    "notices" to device.posted.map { "${it.title}: ${it.text}${if (it.remindLink == null) "" else ", with buttons"}" },
    "asks" to device.operations.map { (key, operation) -> "$key $operation" },
  )
  println(json(seen))
  device.journal.acknowledge(records.map { it.id })
  listOf(device.vibrations, device.posted, device.operations).forEach { it.clear() }
}

private fun obey(verb: String, fields: List<String?>) {
  val board = device.board
  val first = fields.firstOrNull().orEmpty()
  val second = fields.getOrNull(1)
  when (verb) {
    "contact" -> device.names[first] = second!!
    "observe" -> observe()
    "line" -> report(first.toInt(), fields.drop(1))
    "removed" -> board.onLineRemoved(first.toInt())
    "postDialWait" -> board.onPostDialWait(first.toInt(), second!!)
    "canAddCall" -> board.onCanAddCall(first.toBoolean())
    "audio" -> board.onAudio(Audio(first.toBoolean(), AudioRoute.valueOf(second!!)))
    "wait" -> device.pass(first.toLong() * 1000)
    "lock" -> {
      device.locked = first.toBoolean()
      board.onLockChanged()
    }
    "haptics" -> device.haptics = HapticPreferences(first.toInt(), answer = second.toBoolean())
    "placeCall" -> board.tagNextCall(first, fields.getOrNull(2)?.split(",").orEmpty())
    "answer" -> board.answer(first)
    "decline" -> board.decline(first, second)
    "hangUp" -> board.hangUp(first)
    "dropParticipant" -> board.dropParticipant(first)
    "setHeld" -> board.setHeld(first, second.toBoolean())
    "swap" -> board.swap(first)
    "merge" -> board.merge(first)
    "sendTone" -> board.sendTone(first, second.orEmpty())
    "chooseSim" -> board.chooseSim(first, second!!)
    "continuePostDial" -> board.continuePostDial(first, second.toBoolean())
    "closeCallScreen" -> device.closeCallScreen(link = null)
    "showCallScreen" -> board.returnToCall()
    "erase" -> board.erase()
    // These reach the switchboard only as what Android then reports.
    "ring", "remoteAnswer", "remoteHangUp", "callVoicemail", "setMuted", "setRoute" -> Unit
    else -> error("Unknown instruction $verb")
  }
}

fun main() {
  for (instruction in generateSequence(::readlnOrNull)) {
    val fields = instruction.split("\t")
    obey(fields.first(), fields.drop(1).map { it.ifEmpty { null } })
  }
  device.journal.clear()
}
