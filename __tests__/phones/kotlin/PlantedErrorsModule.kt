package app.spolia.plantederrors

import android.net.Uri
import expo.modules.kotlin.functions.Coroutine
import expo.modules.kotlin.modules.Module
import expo.modules.kotlin.modules.ModuleDefinition

/** The type check must report exactly the marked lines. */
class PlantedErrorsModule : Module() {
    override fun definition() =
        ModuleDefinition {
            Name(1) // Planted: a wrong argument for Expo
            AsyncFunction("getResolver") { _: Int -> appContext.reactContext.contentResolver } // Planted: a nullable receiver
            AsyncFunction("getPath") Coroutine { uri: String -> Uri.parse(uri).filePath } // Planted: an unknown member
        }
}
