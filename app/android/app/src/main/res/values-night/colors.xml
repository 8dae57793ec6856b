<resources>
    <color name="ground">#000000</color>
    <color name="accent">#e0ad5c</color>
</resources>
