<resources>
    <color name="brand">#2B3A8F</color>
    <color name="accent">#2B3A8F</color>
</resources>
