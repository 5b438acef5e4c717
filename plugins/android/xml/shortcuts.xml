<?xml version="1.0" encoding="utf-8"?>
<shortcuts
  xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:app="http://schemas.android.com/apk/res-auto">

  <shortcut
    android:shortcutId="capture"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/capture_short_label"
    android:shortcutLongLabel="@string/capture_long_label">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="spolia://capture"
      android:targetPackage="{{package}}"
      android:targetClass="{{package}}.MainActivity" />
  </shortcut>

  <capability
    android:name="custom.actions.intent.CAPTURE_REFERENCE"
    app:queryPatterns="@array/capture_query_patterns">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="spolia://capture{?project}" />
      <parameter
        android:name="project"
        android:key="project"
        android:mimeType="https://schema.org/Text" />
    </intent>
  </capability>
</shortcuts>
