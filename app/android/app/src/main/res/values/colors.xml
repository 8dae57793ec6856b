<resources>
    <color name="ground">#ffffff</color>
    <color name="accent">#00456b</color>
</resources>
