<?xml version="1.0" encoding="utf-8"?>
<!-- Notifee finds this icon by name, which resource shrinking cannot detect. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
