const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = /^ {2}override fun onCreate\(savedInstanceState: Bundle\?\) \{\n/m;
const LAST_IMPORT = /^import .*\n(?![^]*^import )/m;

const IMPORTS = `import android.content.Intent
import android.net.Uri
import android.provider.OpenableColumns
`;

const METHODS = `  /**
   * Linking delivers only a VIEW's URI, so a shared file is made into one. The display name, which a
   * content URI need not contain, goes in the fragment.
   */
  private fun presentAsView(incoming: Intent) {
    @Suppress("DEPRECATION")
    val uri: Uri? =
      if (incoming.action == Intent.ACTION_SEND) incoming.getParcelableExtra<Uri>(Intent.EXTRA_STREAM) else incoming.data
    if (uri == null || (uri.scheme != "content" && uri.scheme != "file")) return
    val name: String? = runCatching {
      contentResolver.query(uri, arrayOf(OpenableColumns.DISPLAY_NAME), null, null, null)?.use { cursor ->
        if (cursor.moveToFirst()) cursor.getString(0) else null
      }
    }.getOrNull()
    incoming.action = Intent.ACTION_VIEW
    incoming.data = uri.buildUpon().fragment(name).build()
  }

  override fun onNewIntent(intent: Intent) {
    presentAsView(intent)
    super.onNewIntent(intent)
  }

`;

const AT_START = `    // Android repeats the first intent when it restores the activity, long after the file was opened.
    val isRepeat = savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isRepeat) intent.data = null else presentAsView(intent)
`;

function addIncomingFiles(source) {
  if (source.includes('presentAsView')) return source;
  if (!ON_CREATE.test(source))
    throw new Error('MainActivity has no onCreate of the form that this plugin knows.');
  return source
    .replace(LAST_IMPORT, (line) => line + IMPORTS)
    .replace(ON_CREATE, (line) => METHODS + line + AT_START);
}

/** Hands files from Android's "Open with" and "Share" to Linking. lib/device/incomingFile.ts reads them. */
module.exports = function withIncomingFiles(config) {
  return withMainActivity(config, (mod) => {
    mod.modResults.contents = addIncomingFiles(mod.modResults.contents);
    return mod;
  });
};
