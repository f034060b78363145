<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- CAMERA is omitted: the system camera app needs that permission only if it is declared. -->
    <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
    <uses-permission android:name="android.permission.RECEIVE_BOOT_COMPLETED" />

    <application
      android:name=".MainApplication"
      android:label="@string/app_name"
      android:icon="@mipmap/ic_launcher"
      android:allowBackup="false"
      android:fullBackupContent="false"
      android:dataExtractionRules="@xml/data_extraction_rules"
      android:theme="@style/AppTheme"
      android:usesCleartextTraffic="${usesCleartextTraffic}"
      android:supportsRtl="false">
      <!-- The WebView that prints PDFs would otherwise report usage through Google Play services. -->
      <meta-data android:name="android.webkit.WebView.MetricsOptOut" android:value="true" />
      <meta-data android:name="android.webkit.WebView.EnableSafeBrowsing" android:value="false" />
      <activity
        android:name=".MainActivity"
        android:theme="@style/LaunchTheme"
        android:configChanges="keyboard|keyboardHidden|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
        android:launchMode="singleTask"
        android:windowSoftInputMode="adjustResize"
        android:exported="true">
        <intent-filter>
            <action android:name="android.intent.action.MAIN" />
            <category android:name="android.intent.category.LAUNCHER" />
        </intent-filter>
        <!-- Open with Davit. Mail apps often give a ZIP file the type application/octet-stream. -->
        <intent-filter>
            <action android:name="android.intent.action.VIEW" />
            <category android:name="android.intent.category.DEFAULT" />
            <data android:scheme="content" />
            <data android:mimeType="application/pdf" />
            <data android:mimeType="application/zip" />
            <data android:mimeType="application/x-zip-compressed" />
            <data android:mimeType="application/octet-stream" />
            <data android:mimeType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet" />
            <data android:mimeType="text/csv" />
            <data android:mimeType="text/comma-separated-values" />
        </intent-filter>
        <intent-filter>
            <action android:name="android.intent.action.SEND" />
            <category android:name="android.intent.category.DEFAULT" />
            <data android:mimeType="application/pdf" />
            <data android:mimeType="application/zip" />
            <data android:mimeType="application/x-zip-compressed" />
            <data android:mimeType="application/octet-stream" />
            <data android:mimeType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet" />
            <data android:mimeType="text/csv" />
            <data android:mimeType="text/comma-separated-values" />
        </intent-filter>
      </activity>
    </application>
</manifest>
