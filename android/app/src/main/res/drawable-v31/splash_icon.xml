<?xml version="1.0" encoding="utf-8"?>
<!-- The system draws this at 288 dp, which gives the 96 dp logo of the launch screen. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/launch_logo"
    android:inset="33.33%" />
