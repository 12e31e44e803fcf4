<resources>
    <color name="accent">#AEBBFF</color>
    <color name="page">#0F131D</color>
</resources>
