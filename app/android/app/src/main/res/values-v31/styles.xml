<resources>
    <!-- From Android 12 the system draws the splash itself, from the launcher icon. -->
    <style name="SplashTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@android:color/black</item>
    </style>
</resources>
