// kotlin.test takes its annotations from JUnit, which the compiler does not come with. This is all that it needs of it.
package kotlin.test

import java.io.File
import java.lang.reflect.InvocationTargetException
import kotlin.system.exitProcess

annotation class Test

annotation class BeforeTest

annotation class AfterTest

/** Runs every @Test under a folder of classes, each on a new instance, and prints a line for each. */
fun main(arguments: Array<String>) {
  val folder = File(arguments.single())
  val classes = folder.walk().filter { it.name.endsWith("Test.class") }.sorted().map {
    Class.forName(it.relativeTo(folder).path.removeSuffix(".class").replace(File.separatorChar, '.'))
  }
  var failed = false
  for (type in classes) {
    fun marked(annotation: Class<out Annotation>) = type.methods.filter { it.isAnnotationPresent(annotation) }
    for (test in marked(Test::class.java).sortedBy { it.name }) {
      val instance = type.getConstructor().newInstance()
      try {
        (marked(BeforeTest::class.java) + test).forEach { it.invoke(instance) }
        println("passed ${type.simpleName}.${test.name}")
      } catch (failure: InvocationTargetException) {
        failed = true
        val place = failure.targetException.stackTrace.firstOrNull { it.className == type.name }
        println("FAILED ${type.simpleName}.${test.name}: ${failure.targetException} at $place")
      } finally {
        marked(AfterTest::class.java).forEach { it.invoke(instance) }
      }
    }
  }
  if (failed) exitProcess(1)
}
